export function mapValues<Input, Output>(
  object: Record<string, Input>,
  transform: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}
