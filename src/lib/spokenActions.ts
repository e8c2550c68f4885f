import type { AccessibilityProps } from 'react-native';

export interface SpokenAction {
  label: string;
  run(): void;
}

/** The props that give a screen reader what others do by gesture. */
export function spokenActions(actions: SpokenAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
  };
}

/** "Next photo" and "Previous photo", where there is one. */
export function turningActions(
  assetIds: string[],
  index: number,
  turnTo: (assetId: string) => void,
): SpokenAction[] {
  const neighbors = { 'Next photo': assetIds[index + 1], 'Previous photo': assetIds[index - 1] };
  return Object.entries(neighbors).flatMap(([label, assetId]) =>
    assetId ? { label, run: () => turnTo(assetId) } : [],
  );
}
