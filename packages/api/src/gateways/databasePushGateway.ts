import type { Dependencies } from '../dependencies';
import type { PushGateway } from './pushGateway';

export function createDatabasePushGateway(_dependencies: Omit<Dependencies, 'pushGateway'>): PushGateway {
    return { register: async () => {}, send: async () => {}, schedule: async () => {} };
}
