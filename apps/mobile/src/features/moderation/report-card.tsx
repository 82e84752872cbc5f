import type { ContentReport } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { useDecideReport } from '@/api/moderation';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { ReasonSheet } from '@/components/reason-sheet';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RemotePhoto } from '@/components/venue/remote-photo';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { useIsOffline } from '@/state/use-connection';
import { radius } from '@/theme/tokens';

const SUGGESTIONS = ['incorrect', 'rights', 'offensive'] as const;

export function ReportCard({ report }: { report: ContentReport }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const isOffline = useIsOffline();
  const { toast } = useAdapters();
  const decideReport = useDecideReport(({ action }) =>
    toast.show(t(`moderation.decisions.${action}`), 'success'),
  );
  const [isHiding, setIsHiding] = useState(false);
  const { id, targetType, venue, photo, text, note, hiddenReason } = report;
  const isVenueTitle = report.title === venue.name;

  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Badge tone="warning" icon={Flag} label={t(`moderation.reasons.${report.reason}`)} />
        <Text variant="caption" color="textSecondary">
          {formatInstant(report.createdAt)}
        </Text>
      </Row>
      {note !== '' && <Text variant="secondary">{t('common.quote', { text: note })}</Text>}
      <Touchable role="link" onPress={() => router.navigate(`/venues/${venue.id}`)}>
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="cardTitle">{report.title}</Text>
            <Text variant="secondary" color="textSecondary">
              {joinParts(
                t(`moderation.targetTypes.${targetType}`),
                !isVenueTitle && venue.name,
                venue.town,
              )}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {photo && (
        <RemotePhoto
          photo={photo}
          size="full"
          contentFit="contain"
          isRestricted
          style={styles.photo}
        />
      )}
      {text !== '' && (
        <Card variant="filled">
          <Text variant="secondary" color="textSecondary">
            {text}
          </Text>
        </Card>
      )}
      {hiddenReason === null ? (
        <Row gap="sm">
          <Button
            variant="secondary"
            label={t('moderation.dismiss')}
            isCompact
            isFlexible
            isBusy={decideReport.isPending && !isHiding}
            isDisabled={isOffline}
            onPress={() => decideReport.mutate({ id, action: 'dismiss' })}
          />
          <Button
            label={t('moderation.hide')}
            isCompact
            isFlexible
            isDisabled={isOffline}
            onPress={() => setIsHiding(true)}
          />
        </Row>
      ) : (
        <>
          <Notice tone="danger" icon={EyeOff} message={hiddenReason} />
          <Button
            variant="secondary"
            label={t('moderation.unhide')}
            isCompact
            isBusy={decideReport.isPending}
            isDisabled={isOffline}
            onPress={() => decideReport.mutate({ id, action: 'unhide' })}
          />
        </>
      )}
      {isHiding && (
        <ReasonSheet
          title={t('moderation.hideTitle')}
          hint={t('moderation.hideHint')}
          subject={report.title}
          label={t('moderation.reasonLabel')}
          suggestions={SUGGESTIONS.map((key) =>
            t(`moderation.suggestions.${key}`, { returnObjects: true }),
          )}
          submitLabel={t('moderation.hideSubmit')}
          mutation={decideReport}
          onSubmit={(reason) => decideReport.mutate({ id, action: 'hide', reason })}
          onClose={() => setIsHiding(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.small },
});
