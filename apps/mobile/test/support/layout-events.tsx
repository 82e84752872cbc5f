import { screen } from '@testing-library/react-native';
import { Profiler, type ReactNode, useEffect, useRef } from 'react';
import type { ReactTestInstance } from 'react-test-renderer';

const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const ROW_LAYOUT = { ...SCREEN_LAYOUT, height: 80 };

const laidOutElements = new WeakSet<ReactTestInstance>();

function fireLayoutEvents() {
  if (screen.isDetached || screen.toJSON() === null) return;
  const newElements = screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' && element.props.onLayout && !laidOutElements.has(element),
  );
  for (const element of newElements) {
    laidOutElements.add(element);
    const layout = String(element.type) === 'RCTScrollView' ? SCREEN_LAYOUT : ROW_LAYOUT;
    element.props.onLayout({ nativeEvent: { layout }, persist() {} });
  }
}

/** Fires each new element's `onLayout`, as a phone does. Lists render no row without it. */
export function LayoutEvents({ children }: { children: ReactNode }) {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function scheduleLayoutEvents() {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(fireLayoutEvents);
  }

  return (
    <Profiler id="layout-events" onRender={scheduleLayoutEvents}>
      {children}
    </Profiler>
  );
}
