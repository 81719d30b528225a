import { spawnSync } from 'node:child_process';

/** Without one of `programs`, the tests are skipped outside CI and fail in it. */
export function describeWithPrograms(programs, title, defineTests) {
    const missingProgram = programs.find((program) => spawnSync(program, ['--version']).error);
    if (missingProgram && !process.env.CI) describe.skip(`${title} (skipped: ${missingProgram} is not on PATH)`, defineTests);
    else describe(title, defineTests);
}
