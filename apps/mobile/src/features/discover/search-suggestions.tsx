import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/illustration';
import { ListGroup, ListRow } from '@/components/list-group';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { Touchable } from '@/components/touchable';
import { isLargeText } from '@/theme/large-text';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { useRecentSearches } from './use-recent-searches';

const IDEAS = [
  { key: 'schnitzel', illustration: 'steak' },
  { key: 'pizza', illustration: 'pizza' },
  { key: 'doner', illustration: 'flatbread' },
  { key: 'burger', illustration: 'burger' },
  { key: 'flammkuchen', illustration: 'cheese' },
  { key: 'sushi', illustration: 'sushi' },
  { key: 'curry', illustration: 'curry' },
  { key: 'lunch', illustration: 'soup' },
] as const;

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  return (
    <ScrollBody keyboardDismissMode="on-drag">
      {recentSearches.length > 0 && (
        <Section
          title={t('discover.search.recent')}
          action={
            <TextButton label={t('discover.search.clearRecent')} onPress={clearRecentSearches} />
          }
        >
          <ListGroup>
            {recentSearches.map((query) => (
              <ListRow
                key={query}
                icon={History}
                label={query}
                trailingIcon={null}
                onPress={() => onSelect(query)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('discover.search.suggestions')}>
        <Row gap="sm" isWrapping>
          {IDEAS.map(({ key, illustration }) => (
            <Touchable
              key={key}
              onPress={() => onSelect(t(`discover.search.ideas.${key}`))}
              style={[styles.idea, isLargeText() && styles.fullWidth]}
            >
              <Illustration name={illustration} size={28} />
              <Text variant="secondaryStrong">{t(`discover.search.ideas.${key}`)}</Text>
            </Touchable>
          ))}
        </Row>
      </Section>
    </ScrollBody>
  );
}

const useStyles = createStyles((colors) => ({
  fullWidth: { flexBasis: '100%' },
  idea: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    paddingVertical: spacing.xs,
  },
}));
