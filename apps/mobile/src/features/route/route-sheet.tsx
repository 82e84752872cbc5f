import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/touchable';
import { floatingShadow, radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const SNAP_INDEXES = { collapsed: 0, half: 1, expanded: 2 };

interface RouteSheetProps {
  collapsedHeight: number;
  halfHeight: number;
  /** The sheet moves to half height whenever this changes to a defined value. */
  revealKey: string | undefined;
  onCollapsedChange: (isCollapsed: boolean) => void;
  children: ReactNode;
}

/** A sheet over the map. Pressing its handle is the alternative to dragging it. */
export function RouteSheet({
  collapsedHeight,
  halfHeight,
  revealKey,
  onCollapsedChange,
  children,
}: RouteSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => [collapsedHeight, halfHeight, '100%'],
    [collapsedHeight, halfHeight],
  );

  useEffect(() => {
    if (revealKey !== undefined) sheetRef.current?.snapToIndex(SNAP_INDEXES.half);
  }, [revealKey]);

  function handleSnap(index: number): void {
    setIsExpanded(index === SNAP_INDEXES.expanded);
    onCollapsedChange(index === SNAP_INDEXES.collapsed);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      index={SNAP_INDEXES.half}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      topInset={insets.top}
      onChange={handleSnap}
      // By default the sheet is one element to a screen reader, which hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      // Lets the chips scroll sideways on Android.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-12, 12]}
    >
      <Touchable
        aria-label={t(isExpanded ? 'route.collapseList' : 'route.expandList')}
        hitSlop={{ top: 12, bottom: 12 }}
        onPress={() =>
          sheetRef.current?.snapToIndex(isExpanded ? SNAP_INDEXES.half : SNAP_INDEXES.expanded)
        }
        style={styles.handle}
      >
        <View style={styles.indicator} />
      </Touchable>
      {children}
    </BottomSheet>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

const useStyles = createStyles((colors) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  },
  handle: { alignSelf: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
  indicator: { width: 38, height: 5, borderRadius: radius.full, backgroundColor: colors.border },
}));
