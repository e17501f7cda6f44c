import { systemService } from '../services/systemService';
import { useAlertStore } from '../stores/alertStore';

/** The props for `PermissionWarning`. */
export const usePermissionWarning = () => ({
    permission: useAlertStore(({ permission }) => permission),
    onAsk: useAlertStore(({ askPermission }) => askPermission),
    onOpenSettings: systemService.openSettings,
});
