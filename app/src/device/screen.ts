export interface Screen {
  setKeepAwake(isEnabled: boolean): void;
}
