import fc from 'fast-check';

// PROPERTY_SEED runs the property tests on other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
