import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storageService } from '../services/storageService';

const keptStores = [];
const accountStores = [];

/** A store whose `keep(state)` part survives a restart. */
export const createKeptStore = (name, keep, initializer) => {
    const store = create(
        persist(initializer, { name, storage: storageService, partialize: keep, skipHydration: true }),
    );
    keptStores.push(store);
    return store;
};

/** A kept store that belongs to the signed-in account and is wiped with it. */
export const createAccountStore = (...definition) => {
    const store = createKeptStore(...definition);
    accountStores.push(store);
    return store;
};

export const wipeAccountStores = () =>
    accountStores.forEach((store) => {
        store.setState(store.getInitialState(), true);
        store.persist.clearStorage();
    });

export const restoreStores = () => Promise.all(keptStores.map((store) => store.persist.rehydrate()));
