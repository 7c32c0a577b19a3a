import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WINDOW_DAYS } from '#rules/limits.js';
import { districtsOf, PROVINCES } from '#rules/places.js';
import { WINDOW_PRESETS } from '#rules/requestDraft.js';
import { AGE_BANDS, CARE_FOR, TIMES_OF_DAY } from '#rules/schemas/request.js';
import { addDays } from '#rules/time.js';
import { Column, Row } from '../../../../atoms/Flex';
import { TextBox } from '../../../../atoms/TextBox';
import { useFormat } from '../../../../i18n/format';
import { ChoiceChips } from '../../../../molecules/ChoiceChips';
import { DayGrid } from '../../../../organisms/DayGrid';
import { PickerField } from '../../../../organisms/PickerSheet';
import { wordsFrom } from '../../molecules/textWidth';
import { ModeCards } from './ModeCards';

const optionsOf = (values, t, group) => values.map((value) => ({ value, label: t(`${group}.${value}`) }));

export function PlaceFields({ form }) {
  const { t } = useTranslation();
  const { category, mode, city, district } = form.values;
  return (
    <>
      <ModeCards
        category={category}
        value={mode}
        error={form.errorOf('mode') && t('newRequest.modeMissing')}
        onChange={(next) => form.change({ mode: next, district: next === 'home' ? district : undefined })}
      />
      <Row wrap top gap="cards">
        <Column style={styles.half}>
          <PickerField
            {...form.field('city')}
            label={t('common.city')}
            options={PROVINCES}
            onChange={(next) => form.change({ city: next, district: next === city ? district : undefined })}
          />
        </Column>
        {mode === 'home' ? (
          <Column style={styles.half}>
            <PickerField {...form.field('district')} label={t('common.district')} options={districtsOf(city)} />
          </Column>
        ) : null}
      </Row>
    </>
  );
}

export function WindowFields({ form, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { when, windowStart, windowEnd } = form.values;
  // The grid opens empty, so that the first tap is the first day.
  const choose = (next) =>
    next !== when &&
    form.change({ when: next, windowStart: undefined, windowEnd: undefined, ...WINDOW_PRESETS[next]?.(today) });
  return (
    <>
      <ChoiceChips
        hideLabel
        label={t('newRequest.when')}
        options={optionsOf([...Object.keys(WINDOW_PRESETS), 'days'], t, 'newRequest.windows')}
        value={when}
        onChange={choose}
        hint={windowStart ? format.dateRange(windowStart, windowEnd) : undefined}
      />
      {when === 'days' ? (
        <DayGrid
          mode="range"
          label={t('newRequest.pickDays')}
          min={today}
          max={addDays(today, WINDOW_DAYS)}
          value={{ start: windowStart, end: windowEnd }}
          onChange={({ start, end }) => form.change({ windowStart: start, windowEnd: end })}
          error={form.errorOf('windowStart') ?? form.errorOf('windowEnd')}
        />
      ) : null}
      <ChoiceChips
        {...form.field('preferredTimes')}
        multiple
        optional
        label={t('newRequest.times')}
        options={optionsOf(TIMES_OF_DAY, t, 'timesOfDay')}
      />
    </>
  );
}

export function DetailFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceChips
        {...form.field('careFor')}
        optional
        label={t('newRequest.careFor')}
        options={optionsOf(CARE_FOR, t, 'careFor')}
      />
      <ChoiceChips
        {...form.field('ageBand')}
        optional
        label={t('newRequest.age')}
        options={AGE_BANDS.map((value) => ({ value, label: value.replace('-', '–') }))}
      />
      <TextBox
        {...form.field('budgetNote')}
        optional
        icon="currency-try"
        label={t('newRequest.budget')}
        placeholder={t('newRequest.budgetExample')}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: wordsFrom(140) });
