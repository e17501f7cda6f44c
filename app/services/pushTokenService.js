import { randomId } from '../utils/randomId';
import { storageService } from './storageService';

const STORAGE_KEY = 'installation-id';

/**
 * The token that the server hands to the operator's push relay: a random id for this installation.
 * A build that has a push vendor returns that vendor's device token here and changes nothing else.
 */
export const pushTokenService = {
    async getToken() {
        const id = (await storageService.getItem(STORAGE_KEY)) ?? randomId();
        await storageService.setItem(STORAGE_KEY, id);
        return id;
    },
};
