import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import type { Dependencies } from '../../src/dependencies';
import { createAlbum } from '../../src/services/media/album.service';
import { H264_AAC_OUTPUT_ARGUMENTS, isFfmpegAvailable, runFfmpeg } from '../../src/services/media/ffmpeg';
import { registerHighlightVideo } from '../../src/services/media/highlight.service';
import { storeUpload } from '../../src/services/media/upload.service';
import { drawBatAndBall, drawField, drawFlyingBall, drawTeam, drawTrophy } from './mediaPictures';
import type { DemoTeam } from './team';

const ENCODE_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

type DemoItem = [caption: string, picture: string, jerseys: number[]];

const ALBUMS: { title: string; ageDays: number; photos: DemoItem[] }[] = [
    {
        title: 'Practices',
        ageDays: 20,
        photos: [
            ['Infield drills', drawField('day'), [2, 13]],
            ['Ready for batting practice', drawBatAndBall(), []],
        ],
    },
    {
        title: 'Opening Cup',
        ageDays: 12,
        photos: [
            ['Before the first game', drawTeam('day'), [7]],
            ['Under the lights', drawField('night'), [11]],
            ['Champions!', drawTrophy(), []],
        ],
    },
    {
        title: 'vs Comets',
        ageDays: 2,
        photos: [
            ['Maya on the mound', drawField('sunset'), [7]],
            ['All smiles after the win', drawTeam('sunset'), [2, 4, 7]],
        ],
    },
];

const HIGHLIGHTS: DemoItem[] = [
    ['Luis M. doubles to right field.', drawField('night'), [4]],
    ['Maya R. homers to right field.', drawField('day'), [7]],
];

function findPlayerIds({ players }: DemoTeam, jerseys: number[]): string[] {
    return players.filter(({ jersey }) => jerseys.includes(jersey)).map(({ id }) => id);
}

async function seedAlbum(demo: DemoTeam, { title, ageDays, photos }: (typeof ALBUMS)[number]): Promise<void> {
    const createdAt = demo.today.minus({ days: ageDays }).set({ hour: 18 }).toJSDate();
    const dependencies = { ...demo.dependencies, clock: { now: () => createdAt } };
    const { id: albumId } = await createAlbum(dependencies, demo.coach, title);
    for (const [index, [caption, picture, jerseys]] of photos.entries()) {
        await dependencies.mediaStorage.withTemporaryDirectory(async (directory) => {
            const filePath = path.join(directory, 'photo.jpg');
            await sharp(Buffer.from(picture)).jpeg({ quality: 92 }).toFile(filePath);
            const upload = { filePath, albumId, caption, isHighlight: false, playerIds: findPlayerIds(demo, jerseys) };
            await storeUpload(dependencies, index % 2 === 0 ? demo.parent : demo.coach, upload);
        });
        await waitUntilProcessed(dependencies);
    }
}

function seedHighlight(demo: DemoTeam, [caption, picture, jerseys]: DemoItem): Promise<string> {
    const { dependencies, team } = demo;
    return dependencies.mediaStorage.withTemporaryDirectory(async (directory) => {
        const fieldPath = path.join(directory, 'field.jpg');
        const ballPath = path.join(directory, 'ball.png');
        const sourcePath = path.join(directory, 'highlight.mp4');
        await sharp(Buffer.from(picture)).resize(432, 640).toFile(fieldPath);
        await sharp(Buffer.from(drawFlyingBall())).toFile(ballPath);
        const filter = '[0]loop=39:1,setpts=N/20/TB[field];[field][1]overlay=x=180+110*t:y=520-620*t+215*t*t';
        const args = ['-r', '20', '-i', fieldPath, '-i', ballPath, '-filter_complex', filter, ...H264_AAC_OUTPUT_ARGUMENTS];
        await runFfmpeg(dependencies.config, [...args, sourcePath], ENCODE_TIMEOUT_MS);
        const playerIds = findPlayerIds(demo, jerseys);
        return registerHighlightVideo(dependencies, { teamId: team.id, sourcePath, caption, playerIds });
    });
}

async function waitUntilProcessed({ database }: Dependencies): Promise<void> {
    const query = database.selectFrom('media').select('id').where('status', '=', 'processing');
    while (await query.executeTakeFirst()) await setTimeout(POLL_INTERVAL_MS);
}

export async function seedMedia(demo: DemoTeam): Promise<void> {
    for (const album of ALBUMS) await seedAlbum(demo, album);
    if (await isFfmpegAvailable(demo.dependencies.config)) {
        await Promise.all(HIGHLIGHTS.map((highlight) => seedHighlight(demo, highlight)));
    }
}
