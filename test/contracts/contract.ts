/**
 * What every implementation of a service must do, as tests by name. A rig holds the implementation and the means to
 * change its deviceStatus. `expect` is handed in, so a contract runs under Jest, Vitest or Playwright:
 *
 *     for (const [name, check] of Object.entries(CONTRACT)) test(name, () => check(createRig(), expect));
 */
export type Contract<Rig> = Record<string, (rig: Rig, expect) => Promise<void>>;
