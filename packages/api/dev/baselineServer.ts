import { createServer } from 'node:http';
import express from 'express';
import { Pool } from 'pg';
import { Server } from 'socket.io';

// The benchmark's baseline: the least that Express, PostgreSQL and Socket.IO can do for one play.

const pool = new Pool({ connectionString: process.env.DATABASE_URL, max: 20 });
const app = express();
const httpServer = createServer({ keepAliveTimeout: 75_000 }, app);
const socketServer = new Server(httpServer, { transports: ['websocket'] });

socketServer.on('connection', (socket) => socket.join(socket.handshake.auth.token));

app.post('/games/:gameId/plays', express.json(), async (request, response) => {
    const { gameId } = request.params;
    const { deviceId, previousId, events } = request.body;
    await pool.query('SELECT 1 FROM tokens WHERE token = $1', [request.get('Authorization')]);
    const client = await pool.connect();
    await client.query('BEGIN');
    await client.query('INSERT INTO plays VALUES ($1, $2, $3)', [gameId, events[0].seq, events[0]]);
    await client.query('COMMIT');
    client.release();
    socketServer.to(gameId).emit('play:new', { gameId, deviceId, afterSeq: events[0].seq - 1, previousId, events });
    response.status(201).json({ lastSeq: events[0].seq });
});

void pool
    .query(
        'CREATE TABLE tokens (token text PRIMARY KEY); CREATE TABLE plays (game_id uuid, seq int, event jsonb, PRIMARY KEY (game_id, seq))'
    )
    .then(() => httpServer.listen(Number(process.env.PORT), '127.0.0.1', () => console.log('"listening"')));
