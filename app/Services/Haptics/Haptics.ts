export interface Haptics {
  playImpact(): void;
  playSelection(): void;
  playSuccess(): void;
}
