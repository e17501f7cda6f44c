import { codeService } from '../services/codeService';
import { latestOnly } from '../utils/latestOnly';
import { createAccountStore } from './persistence';

export const useCodeStore = createAccountStore(
    'codes',
    ({ codes }) => ({ codes }),
    (set, get) => {
        const refresh = latestOnly(codeService.list, ({ value, error }) => {
            if (value) set({ codes: value.codes, error: null });
            else if (error.code !== 'unauthorized') set({ error });
        });
        const change = (edit) => {
            set({ codes: edit(get().codes ?? []) });
            refresh();
        };
        return {
            /** Null until first loaded. */
            codes: null,
            error: null,

            refresh,
            async create(fields) {
                const created = await codeService.create(fields);
                change((codes) => [...codes.filter(({ id }) => id !== created.id), created]);
                return created;
            },
            async update(id, fields) {
                const updated = await codeService.update(id, fields);
                change((codes) => codes.map((code) => (code.id === id ? { ...code, ...updated } : code)));
                return updated;
            },
            async remove(id) {
                await codeService.remove(id);
                change((codes) => codes.filter((code) => code.id !== id));
            },
        };
    },
);
