export type SliderProps = {
  label: string;
  /** What a screen reader says for the value. */
  valueText: string;
  min: number;
  max: number;
  /** Null until the user touches it. */
  value: number | null;
  onChange: (value: number) => void;
};
