import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { z } from 'zod';
import type { Exercise, PoseFrame } from '../src/domain/pose';
import { createRepCounter } from '../src/domain/repCounter';

const landmark = z.tuple([z.number(), z.number(), z.number()]);
const recording = z.object({
    width: z.number().positive(),
    height: z.number().positive(),
    frames: z.array(z.object({ t: z.number(), p: z.array(landmark).length(33).nullable() })),
});

function framesIn(file: string): PoseFrame[] {
    const { width, height, frames } = recording.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
    return frames.map(({ t, p }) => ({ at: t, aspect: width / height, points: p?.flat() ?? [] }));
}

const repsIn = (frames: PoseFrame[], exercise: Exercise) => frames.map(createRepCounter(exercise)).at(-1)?.reps ?? 0;

function causeOf(error: unknown): string {
    const issue = error instanceof z.ZodError && error.issues[0];
    if (issue) {
        return `not a recording (${issue.path.join('.') || 'top level'}: ${issue.message})`;
    }
    const { message } = error as Error;
    return error instanceof SyntaxError ? `not JSON (${message})` : `can't be read (${message})`;
}

const files = process.argv.slice(2);
if (files.length === 0) {
    console.error('Usage: npm run -s reps -- <recording.json>…\nPrints "<file name> <squats> <jacks>" for each file.');
    process.exitCode = 2;
}
for (const file of files) {
    try {
        const frames = framesIn(file);
        console.log(`${basename(file)} ${repsIn(frames, 'squat')} ${repsIn(frames, 'jumpingJack')}`);
    } catch (error) {
        console.error(`${file}: ${causeOf(error)}`);
        process.exitCode = 1;
    }
}
