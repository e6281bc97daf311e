import { FlashList } from '@shopify/flash-list';
import type { ShareLink } from '@work-photos/shared/schemas/link';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLoaded } from '../../hooks/useLoaded';
import { useWorkspace } from '../../hooks/useWorkspace';
import { column, space, widths } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { HeaderBar } from '../ui/HeaderBar';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { LinkRow } from './LinkRow';

export const LinksScreen = () => {
  const { links } = useWorkspace();
  const { value: listed, error, setValue, reload } = useLoaded(links.list);
  const [revoking, setRevoking] = useState<ShareLink | null>(null);
  const { bottom } = useSafeAreaInsets();

  const revoke = async ({ id }: ShareLink) => {
    await links.revoke(id);
    setValue((current) => current && current.filter((link) => link.id !== id));
  };

  const body = () => {
    if (error !== null && !listed)
      return (
        <EmptyState icon="cloud-off" title="Links did not load" detail={error}>
          <Button look="secondary" label="Try again" onPress={reload} />
        </EmptyState>
      );
    if (!listed) return <LoadingState />;
    if (listed.length === 0)
      return (
        <EmptyState
          icon="link"
          title="No active links"
          detail="Open a session and tap Share session to make one."
        />
      );
    return (
      <FlashList
        data={listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LinkRow link={item} onRevoke={() => setRevoking(item)} />
        )}
        refreshing={false}
        onRefresh={reload}
        contentContainerStyle={{ paddingBottom: bottom + space.md }}
      />
    );
  };

  return (
    <Screen>
      <View style={[{ flex: 1 }, column(widths.reading)]}>
        <HeaderBar title="Shared links" />
        {body()}
      </View>
      {revoking && (
        <ConfirmSheet
          title="Revoke this link?"
          consequence={`The link to ${revoking.title} stops working at once, for everyone who has it. Your photos stay.`}
          action="Revoke link"
          onConfirm={() => revoke(revoking)}
          onClose={() => setRevoking(null)}
        />
      )}
    </Screen>
  );
};
