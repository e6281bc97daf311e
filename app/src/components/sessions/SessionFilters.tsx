import { siteDate } from '@work-photos/shared/format/siteTime';
import { limits } from '@work-photos/shared/limits';
import { useState } from 'react';
import { View } from 'react-native';
import type { SessionFilter } from '../../sync/views';
import { space } from '../../theme/metrics';
import { GlyphButton } from '../ui/GlyphButton';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { TextField } from '../ui/TextField';
import { DateRangeSheet } from './DateRangeSheet';

interface SessionFiltersProps {
  filter: SessionFilter;
  onChange: (filter: SessionFilter) => void;
}

const describeRange = ({ from, to }: SessionFilter) =>
  [
    from && `From ${siteDate(from, 'UTC')}`,
    to && `${from ? 'to' : 'Up to'} ${siteDate(to, 'UTC')}`,
  ]
    .filter(Boolean)
    .join(' ');

export const SessionFilters = ({ filter, onChange }: SessionFiltersProps) => {
  const [pickingDates, setPickingDates] = useState(false);
  const range = describeRange(filter);
  return (
    <View style={{ marginRight: -space.sm }}>
      <Row style={{ columnGap: space.xs }}>
        <View style={{ flex: 1 }}>
          <TextField
            label="Search sessions"
            icon="search"
            placeholder="Search title, address, notes"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={limits.searchLength}
            value={filter.query}
            onChangeText={(query) => onChange({ ...filter, query })}
            trailing={
              filter.query !== '' && (
                <GlyphButton
                  icon="x"
                  label="Clear search"
                  tone="quiet"
                  onPress={() => onChange({ ...filter, query: '' })}
                />
              )
            }
          />
        </View>
        <GlyphButton
          icon="calendar"
          label="Filter by date"
          tone="accent"
          onPress={() => setPickingDates(true)}
        />
      </Row>
      {range !== '' && (
        <Row spread>
          <StatusLine icon="calendar" tone="accent" text={range} />
          <GlyphButton
            icon="x"
            label="Clear dates"
            tone="accent"
            onPress={() => onChange({ ...filter, from: null, to: null })}
          />
        </Row>
      )}
      {pickingDates && (
        <DateRangeSheet
          filter={filter}
          onChange={onChange}
          onClose={() => setPickingDates(false)}
        />
      )}
    </View>
  );
};
