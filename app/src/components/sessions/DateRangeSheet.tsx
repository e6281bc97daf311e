import { View } from 'react-native';
import { DatePicker } from '../../device/DatePicker';
import type { SessionFilter } from '../../sync/views';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Problem';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { datePresets } from './datePresets';

interface DateRangeSheetProps {
  filter: SessionFilter;
  onChange: (filter: SessionFilter) => void;
  onClose: () => void;
}

const ends = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

export const DateRangeSheet = ({
  filter,
  onChange,
  onClose,
}: DateRangeSheetProps) => {
  const { text } = usePalette();
  const backwards =
    filter.from !== null && filter.to !== null && filter.from > filter.to;
  return (
    <Sheet title="Date range" onClose={onClose}>
      <Row wrap style={{ rowGap: space.sm }}>
        {datePresets().map(({ label, ...range }) => (
          <Button
            key={label}
            look="secondary"
            label={label}
            style={{ flexGrow: 1, paddingHorizontal: space.sm }}
            onPress={() => {
              onChange({ ...filter, ...range });
              onClose();
            }}
          />
        ))}
      </Row>
      {ends.map(([end, label]) => (
        <View key={end} style={{ gap: space.xs }}>
          <ThemedText kind="label">{label}</ThemedText>
          <DatePicker
            label={label}
            value={filter[end]}
            color={text}
            onChange={(day) => onChange({ ...filter, [end]: day })}
          />
        </View>
      ))}
      <Problem text={backwards ? 'The first date is after the last' : null} />
      <Button label="Show sessions" disabled={backwards} onPress={onClose} />
    </Sheet>
  );
};
