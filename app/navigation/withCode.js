import { MissingCode } from '../components/codes';
import { useCodeStore } from '../stores/codeStore';

/** Gives a screen the `code` that its route names, and stands in for the screen while there is none. */
export const withCode = (CodeScreen) =>
    function WithCode(props) {
        const code = useCodeStore(({ codes }) => codes?.find(({ id }) => id === props.route.params.codeId));
        const loading = useCodeStore(({ codes, error }) => !codes && !error);
        if (code) return <CodeScreen {...props} code={code} />;
        return <MissingCode loading={loading} onBack={props.navigation.popToTop} />;
    };
