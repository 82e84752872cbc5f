import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface SectionAnchors<Name> {
  activeSection: Name | undefined;
  measureSection: (name: Name, event: LayoutChangeEvent) => void;
  scrollToSection: (name: Name) => void;
  /** `isAtEnd` activates the last section, which is too short to reach the top. */
  trackScroll: (offset: number, isAtEnd: boolean) => void;
}

const ACTIVATION_TOLERANCE = 24;

/**
 * Links section tabs to a scroll view. `sectionOffset` is added to a section's layout position to
 * get the scroll position at which it is at the top.
 */
export function useSectionAnchors<Name>(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  sectionOffset: number,
): SectionAnchors<Name> {
  const positionsRef = useRef(new Map<Name, number>());
  const [activeSection, setActiveSection] = useState<Name>();
  return {
    activeSection,
    measureSection: (name, { nativeEvent }) => positionsRef.current.set(name, nativeEvent.layout.y),
    scrollToSection: (name) =>
      scrollRef.current?.scrollTo({ y: (positionsRef.current.get(name) ?? 0) + sectionOffset }),
    trackScroll(offset, isAtEnd) {
      const reachedSections = [...positionsRef.current]
        .filter(
          ([, position]) => isAtEnd || position + sectionOffset <= offset + ACTIVATION_TOLERANCE,
        )
        .sort(([, first], [, second]) => second - first);
      setActiveSection(reachedSections[0]?.[0]);
    },
  };
}
