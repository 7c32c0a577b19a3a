import { Fragment } from 'react';
import { Divider } from '../../../../atoms/Divider';
import { Surface } from '../../../../atoms/Surface';
import { Section } from '../../../../molecules/Section';

/** A titled card with a row for each of a course's requests, or nothing when there are none. */
export function DateList({ requests, renderRow, ...section }) {
  if (!requests.length) return null;
  return (
    <Section {...section}>
      <Surface flush>
        {requests.map((request, index) => (
          <Fragment key={request.id}>
            {index ? <Divider /> : null}
            {renderRow(request)}
          </Fragment>
        ))}
      </Surface>
    </Section>
  );
}
