import { screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import type { EquationId } from '@/domain/types';

export type Element = ReturnType<typeof screen.getByText>;
export type Name = string | RegExp;

export function getButton(name: Name): Element {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): Element | null {
  return screen.queryByRole('button', { name });
}

export function getRadio(name: Name): Element {
  return screen.getByRole('radio', { name });
}

export function getSwitch(name: Name): Element {
  return screen.getByRole('switch', { name });
}

export function queryHeading(name: Name): Element | null {
  return screen.queryByRole('heading', { name });
}

export function queryAlert(name?: Name): Element | null {
  return screen.queryByRole('alert', { name });
}

/** The text input among the elements labelled `label`. */
export function getInput(label: string): Element {
  const input = screen.getAllByLabelText(label).find(({ props }) => 'onChangeText' in props);
  if (!input) throw new Error(`No text input has the label "${label}".`);
  return input;
}

/** Replaces no-break spaces, so that expected values can be typed plainly. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function collectTexts(node: Element | string): string[] {
  return typeof node === 'string' ? [node] : node.children.flatMap(collectTexts);
}

/** Every text below `element` in reading order, separated by spaces. */
export function getText(element: Element): string {
  return normalizeSpaces(collectTexts(element).join(' '));
}

/** FlashList recycles its cells, so their offset gives the visual order and the tree does not. */
function getCellOffset({ parent, props }: Element): number {
  const top = StyleSheet.flatten(props.style)?.top;
  if (typeof top === 'number') return top;
  return parent ? getCellOffset(parent) : 0;
}

/** The accessibility labels of the elements with `role` that match `name`, in screen order. */
export function getLabels(role: string, name?: Name): string[] {
  return screen
    .queryAllByRole(role, { name })
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(({ props }) => normalizeSpaces(props['aria-label'] ?? props.accessibilityLabel ?? ''));
}

export function isInsideScrollView({ parent }: Element): boolean {
  return parent !== null && (parent.type === ScrollView || isInsideScrollView(parent));
}

export function getResultValue(): string {
  return getText(screen.getByTestId('result-value'));
}

/** The text of the result card, or of one card of Calculate all. */
export function getResultText(equationId?: EquationId): string {
  return getText(screen.getByTestId(equationId ? `result-${equationId}` : 'result'));
}

export function getSavePreviewText(): string {
  return getText(screen.getByTestId('save-preview'));
}

export function getIndividualRows(): string[] {
  return getLabels('button', / · (\d+ records?|No records yet)/);
}

export function getRecordRows(): string[] {
  return getLabels('button', /^\d+ \w{3} \d{4} · /);
}

export function getGraphMarkers(): { x: number; y: number }[] {
  return screen
    .queryAllByTestId('graph-marker', { includeHiddenElements: true })
    .map(({ props }) => ({ x: props.cx, y: props.cy }));
}

/** The top edge of each stage band. Smaller numbers are higher on the screen. */
export function getGraphBandTops(): number[] {
  return screen
    .queryAllByTestId('graph-band', { includeHiddenElements: true })
    .map(({ props }): number => props.y);
}

export function queryBanner(): Element | null {
  return screen.queryByText('Banner ad');
}
