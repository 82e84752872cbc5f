import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/header';
import { ListGroup, ListRow } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { useLinks } from '@/components/use-links';

import { CREDITS } from './licences';

const GROUPS = ['data', 'design', 'software'] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  return (
    <Screen>
      <Header title={t('account.licences.title')} />
      <ScrollBody>
        {GROUPS.map((group) => (
          <Section key={group} title={t(`account.licences.${group}`)}>
            <ListGroup>
              {CREDITS[group].map(({ name, licence, url, descriptionKey }) => (
                <ListRow
                  key={name}
                  label={name}
                  description={descriptionKey && t(`account.licences.${descriptionKey}`)}
                  value={licence}
                  trailingIcon={ExternalLink}
                  onPress={() => links.openUrl(url)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
