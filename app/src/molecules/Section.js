import { Column, Row } from '../atoms/Flex';
import { Txt } from '../atoms/Txt';

/** A heading over its content, with room for a control at the right. */
export function Section({ title, hint, after, level = 2, children }) {
  return (
    <Column gap="cards">
      <Row spread wrap>
        <Txt variant="heading" level={level}>
          {title}
        </Txt>
        {after}
      </Row>
      {hint ? (
        <Txt variant="caption" tone="inkSoft">
          {hint}
        </Txt>
      ) : null}
      {children}
    </Column>
  );
}
