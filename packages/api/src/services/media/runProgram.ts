import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Runs a program without a shell and at a lower priority than requests. Resolves to its stdout. */
export async function runProgram(programPath: string, args: string[], timeoutMs: number, signal?: AbortSignal): Promise<string> {
    const execution = execFileAsync(programPath, args, { timeout: timeoutMs, killSignal: 'SIGKILL', signal });
    if (execution.child.pid) setPriority(execution.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    return (await execution).stdout;
}
