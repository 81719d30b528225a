import { promisify } from 'node:util';
import { MAXIMUM_VIDEO_BYTES } from '@homestand/shared/media/limits';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { removeDirectory } from '../gateways/mediaStorage';

const MULTIPART_LIMITS = { fileSize: MAXIMUM_VIDEO_BYTES, files: 1, fields: 10, fieldSize: 4096, fieldNestingDepth: 0 };
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

function convertUploadError({ logger }: Dependencies, error: NodeJS.ErrnoException): Error {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
        return new ApiError(413, 'VIDEO_TOO_LARGE', `file exceeds MAXIMUM_VIDEO_BYTES=${MAXIMUM_VIDEO_BYTES}`);
    }
    if (DISK_FULL_CODES.includes(error.code ?? '')) {
        logger.error({ err: error }, 'MEDIA_DIRECTORY is full');
        return new ApiError(507, 'STORAGE_FULL', 'MEDIA_DIRECTORY has no space for the file');
    }
    // Every error that is not from a system call comes from parsing the request, including an aborted one.
    return error.syscall ? error : new ApiError(400, 'MALFORMED_REQUEST', 'body is not multipart with one part named file');
}

/** Streams the part named `file` into a temporary directory, which is removed however the request ends. */
export function createMediaFileReceiver(dependencies: Dependencies): RequestHandler {
    const { mediaStorage, logger } = dependencies;
    return async (request, response, next) => {
        const responseClosed = new Promise((resolve) => response.once('close', resolve));
        try {
            const directory = await mediaStorage.createTemporaryDirectory();
            responseClosed
                .then(() => removeDirectory(directory))
                .catch((error: unknown) => logger.error({ err: error, directory }, 'temporary directory was not removed'));
            const storage = multer.diskStorage({ destination: (_request, _file, callback) => callback(null, directory) });
            await promisify(multer({ storage, limits: MULTIPART_LIMITS }).single('file'))(request, response);
        } catch (error) {
            throw convertUploadError(dependencies, error as NodeJS.ErrnoException);
        }
        next();
    };
}
