import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../../atoms/Flex';
import { Surface } from '../../../../atoms/Surface';
import { Txt } from '../../../../atoms/Txt';
import { useFormat } from '../../../../i18n/format';
import { ChoiceChips } from '../../../../molecules/ChoiceChips';
import { Section } from '../../../../molecules/Section';
import { SwitchRow } from '../../../../molecules/SwitchRow';
import { WhenField } from '../../../../organisms/WhenField';
import { SPACE } from '../../../../theme';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const USUAL_SHIFT = { from: '09:00', to: '18:00' };

/** No shifts at all means "any time". */
export function WeeklyHours({ value, onChange, errorAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = [...new Set(value.map((shift) => shift.weekday))];
  const shiftsFor = (weekday) => {
    const own = value.filter((shift) => shift.weekday === weekday);
    return own.length ? own : [{ ...(value.at(-1) ?? USUAL_SHIFT), weekday }];
  };
  const chooseDays = (chosen) => onChange(WEEKDAYS.filter((day) => chosen.includes(day)).flatMap(shiftsFor));
  const timeField = (shift, index, end) => (
    <WhenField
      mode="time"
      hideLabel
      label={`${format.weekdayName(shift.weekday)}, ${t(`availability.${end}`)}`}
      value={shift[end]}
      error={errorAt(index, end)}
      style={styles.time}
      onChange={(time) => onChange(value.map((each) => (each === shift ? { ...shift, [end]: time } : each)))}
    />
  );
  return (
    <Section title={t('availability.hours')}>
      <Surface>
        <SwitchRow
          title={t('availability.limitHours')}
          detail={t(days.length ? 'availability.hoursOn' : 'availability.hoursOff')}
          value={days.length > 0}
          onChange={(on) => chooseDays(on ? WEEKDAYS.slice(0, 5) : [])}
        />
        {days.length ? (
          <ChoiceChips
            multiple
            hideLabel
            label={t('availability.days')}
            value={days}
            onChange={chooseDays}
            chipStyle={styles.day}
            options={WEEKDAYS.map((day) => ({ value: day, label: format.shortWeekdayName(day) }))}
          />
        ) : null}
        {value.map((shift, index) => (
          <Row key={`${shift.weekday}-${index}`} wrap>
            <Txt variant="strong" style={styles.name}>
              {format.shortWeekdayName(shift.weekday)}
            </Txt>
            {timeField(shift, index, 'from')}
            {timeField(shift, index, 'to')}
          </Row>
        ))}
      </Surface>
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: SPACE.xs, flexGrow: 1, flexBasis: '20%' },
  name: { minWidth: 36 },
  time: { flexGrow: 1, flexBasis: 120 },
});
