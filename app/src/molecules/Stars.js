import { useTranslation } from 'react-i18next';
import { Field } from '../atoms/Field';
import { Row } from '../atoms/Flex';
import { Glyph } from '../atoms/Glyph';
import { GlyphButton } from '../atoms/GlyphButton';
import { Txt } from '../atoms/Txt';
import { useFormat } from '../i18n/format';

const STEPS = [1, 2, 3, 4, 5];

const starAt = (step, rating) =>
  rating >= step - 0.25 ? 'star' : rating >= step - 0.75 ? 'star-half-full' : 'star-outline';

export function Stars({ rating, size = 16 }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="xxs" accessible role="img" aria-label={t('parts.rating', { rating: format.rating(rating) })}>
      {STEPS.map((step) => (
        <Glyph key={step} name={starAt(step, rating)} size={size} tone="star" />
      ))}
    </Row>
  );
}

/** The short form for a card: one star, the average and the number of reviews. */
export function RatingSummary({ average, count }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!count)
    return (
      <Txt variant="caption" tone="inkSoft">
        {t('parts.noRating')}
      </Txt>
    );
  const rating = format.rating(average);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${t('parts.rating', { rating })}, ${t('parts.reviews', { count })}`}
    >
      <Glyph name="star" size={16} tone="star" />
      <Txt variant="label">{rating}</Txt>
      <Txt variant="caption" tone="inkSoft">{`(${count})`}</Txt>
    </Row>
  );
}

export function StarChoice({ label, value = 0, onChange, error }) {
  const { t } = useTranslation();
  return (
    <Field label={label} error={error}>
      <Row gap="xxs" role="radiogroup" aria-label={label}>
        {STEPS.map((step) => (
          <GlyphButton
            key={step}
            role="radio"
            aria-checked={step === value}
            label={t('parts.stars', { count: step })}
            icon={starAt(step, value)}
            tone="star"
            size={52}
            onPress={() => onChange(step)}
          />
        ))}
      </Row>
    </Field>
  );
}
