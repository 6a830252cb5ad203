export function LandlineResumeCard() { return null; }
