import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

/**
 * A card that gives its answer in words above its chart or list.
 *
 * @param {{ eyebrow: string, title?: string, body?: string, children?: import('react').ReactNode }} props
 */
export function SectionCard({ eyebrow, title, body, children }) {
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="eyebrow" color="secondary">
          {eyebrow}
        </Text>
        {title ? <Text variant="heading">{title}</Text> : null}
        {body ? (
          <Text variant="caption" color="secondary">
            {body}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}
