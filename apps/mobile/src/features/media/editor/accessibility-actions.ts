import type { AccessibilityProps } from 'react-native';
import { t } from '../../../i18n/translate';
import type { Point } from './geometry';

/** The distance of one step, in pt. */
export const STEP_DISTANCE = 24;

interface GestureAlternative {
  name?: 'activate';
  label: string;
  onPress: () => void;
}

/** Offers the alternatives to a gesture in the menu of a screen reader or of switch control. */
export function getGestureAlternativeProps(alternatives: GestureAlternative[]): AccessibilityProps {
  const actions = alternatives.map((alternative) => ({
    ...alternative,
    name: alternative.name ?? alternative.label,
  }));
  return {
    accessible: true,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };
}

export function listMoveAlternatives(onMove: (offset: Point) => void): GestureAlternative[] {
  return [
    { label: t('mediaEditor.moveLeft'), onPress: () => onMove({ x: -STEP_DISTANCE, y: 0 }) },
    { label: t('mediaEditor.moveRight'), onPress: () => onMove({ x: STEP_DISTANCE, y: 0 }) },
    { label: t('mediaEditor.moveUp'), onPress: () => onMove({ x: 0, y: -STEP_DISTANCE }) },
    { label: t('mediaEditor.moveDown'), onPress: () => onMove({ x: 0, y: STEP_DISTANCE }) },
  ];
}
