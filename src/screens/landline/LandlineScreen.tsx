export function LandlineScreen() { return null; }
