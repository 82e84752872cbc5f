import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/divider';
import { Footer } from '@/components/footer';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { radius, spacing } from '@/theme/tokens';

const CONTROL_HEIGHT = 52;
const LABEL_WIDTHS = ['34%', '48%', '28%', '42%'] as const;

function getLabelWidth(index: number): `${number}%` | undefined {
  return LABEL_WIDTHS[index % LABEL_WIDTHS.length];
}

interface ScreenSkeletonProps {
  hasFooter?: boolean;
  children: ReactNode;
}

/** Lays out skeleton parts like the body and the footer of a screen. */
export function ScreenSkeleton({ hasFooter = true, children }: ScreenSkeletonProps): ReactElement {
  return (
    <>
      <Column isFlexible style={styles.body}>
        <Skeleton>{children}</Skeleton>
      </Column>
      {hasFooter && (
        <Footer>
          <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radius.button} />
        </Footer>
      )}
    </>
  );
}

export function FieldsSkeleton({ fieldCount }: { fieldCount: number }): ReactElement[] {
  return Array.from({ length: fieldCount }, (_, index) => (
    <Column key={index} gap="md" style={styles.field}>
      <SkeletonBlock width={getLabelWidth(index)} height={12} />
      <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radius.button} />
    </Column>
  ));
}

export function ParagraphSkeleton(): ReactElement {
  return (
    <Column gap="sm" style={styles.field}>
      <SkeletonBlock height={14} />
      <SkeletonBlock width="60%" height={14} />
    </Column>
  );
}

export function IntroSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <SkeletonBlock width={72} height={72} />
      <SkeletonBlock width="75%" height={26} />
      <ParagraphSkeleton />
    </Column>
  );
}

/** Rows with a title and a description on the left, and a price or a switch on the right. */
export function EntriesSkeleton({
  rowCount,
  trailing = 'price',
}: {
  rowCount: number;
  trailing?: 'price' | 'switch';
}): ReactElement {
  return (
    <Column gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} gap="md">
          <Row gap="md" style={styles.entry}>
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={getLabelWidth(index)} height={16} />
              <SkeletonBlock width="70%" height={12} />
            </Column>
            <SkeletonBlock width={52} height={trailing === 'price' ? 16 : 31} />
          </Row>
          {index < rowCount - 1 && <Divider />}
        </Column>
      ))}
    </Column>
  );
}

export function FormSkeleton(): ReactElement {
  return (
    <ScreenSkeleton>
      <FieldsSkeleton fieldCount={4} />
    </ScreenSkeleton>
  );
}

export function EntryListSkeleton(): ReactElement {
  return (
    <ScreenSkeleton>
      <EntriesSkeleton rowCount={5} />
    </ScreenSkeleton>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.sm, overflow: 'hidden' },
  field: { paddingTop: spacing.xs },
  entry: { minHeight: 44 },
});
