import { useTranslation } from 'react-i18next';
import { Surface } from '../atoms/Surface';
import { TextBox } from '../atoms/TextBox';
import { Section } from '../molecules/Section';

/** Where a home visit takes place. `form` comes from `useDoorForm`. */
export function DoorFields({ form, city, district, addressRef }) {
  const { t } = useTranslation();
  return (
    <Section title={t('checkout.door')} hint={t('checkout.doorHint')}>
      <Surface>
        <TextBox
          {...form.field('address')}
          ref={addressRef}
          label={t('checkout.address')}
          placeholder={t('checkout.addressShape')}
          hint={t('checkout.within', { place: `${district}, ${city}` })}
          autoComplete="street-address"
          rows={2}
        />
        <TextBox {...form.field('contactName')} optional label={t('visit.door')} autoComplete="name" />
        <TextBox
          {...form.field('contactPhone')}
          optional
          label={t('checkout.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Surface>
    </Section>
  );
}
