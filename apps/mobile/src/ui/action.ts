/** A text button that a component renders in its own style. */
export interface Action {
  label: string;
  onPress: () => void;
}
