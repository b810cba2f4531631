import { Trans } from 'react-i18next';
import { Stack } from './Stack';
import { Text } from './Text';

/**
 * A screen's opening words. The translation marks its blue word with `<accent>`.
 *
 * @param {{ titleKey: string | string[], body?: string }} props
 */
export function Headline({ titleKey, body }) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="title">
        <Trans
          i18nKey={titleKey}
          components={{ accent: <Text variant="title" color="accent" /> }}
        />
      </Text>
      {body ? <Text color="secondary">{body}</Text> : null}
    </Stack>
  );
}
