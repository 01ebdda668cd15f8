import fc from 'fast-check';

// One seed makes every property test repeatable. SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 1661) });
