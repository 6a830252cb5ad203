export interface LandlineStepProps {
  labelSerial?: string;
  onDone(): void;
  onSkip(): void;
}

export function LandlineStep(_props: LandlineStepProps) {
  return null;
}
