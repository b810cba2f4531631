import { Card } from './Card';
import { Text } from './Text';

/**
 * A paragraph under an accent heading.
 *
 * @param {{ title: string, body: string, children?: import('react').ReactNode }} props
 */
export function TextCard({ title, body, children }) {
  return (
    <Card>
      <Text role="heading" variant="eyebrow" color="accent">
        {title}
      </Text>
      <Text>{body}</Text>
      {children}
    </Card>
  );
}
