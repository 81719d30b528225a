import { MAXIMUM_IMPORT_BYTE_COUNT } from '@homestand/shared/schemas/import';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { createFileTooLargeError } from '../../services/imports/importErrors';
import { createPreviewLimiter } from '../accounts/accountLimits';

// The file stays in memory, because it holds surnames and birth dates that must never be stored.
const parseMultipartBody = multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: MAXIMUM_IMPORT_BYTE_COUNT, files: 1, fields: 5, fieldSize: 1024 },
}).single('file');

const receiveFile: RequestHandler = (request, response, next) => {
    parseMultipartBody(request, response, (error: unknown) => {
        if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') return next(createFileTooLargeError());
        if (error) return next(new ApiError(400, 'MALFORMED_REQUEST', 'body must be multipart with one part named file'));
        request.body = { file: request.file?.buffer };
        return next();
    });
};

/** The part of a route declaration that gives its handler `body.file`. */
export const FILE_UPLOAD = {
    requestContentType: 'multipart/form-data',
    createMiddleware: (dependencies: Dependencies): RequestHandler[] => [createPreviewLimiter(dependencies), receiveFile],
    body: z.object({ file: z.custom<Buffer>(Buffer.isBuffer, 'Attach a file.').meta({ type: 'string', format: 'binary' }) }),
    emitsTeamChange: false,
};
