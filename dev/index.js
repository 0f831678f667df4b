import {createRoot} from 'react-dom/client';
import {App} from '../js/App';
import {Controls} from './preview/Controls';
import {startFontScaling} from './preview/fontScale';
import {usePreviewStore} from './preview/previewStore';
import {getQueryParameter, setQueryParameter} from './preview/queryParameters';
import {registerFonts} from './preview/registerFonts';
import {SystemDialog} from './preview/SystemDialog';
import {loadSample} from './samples';
import {standIns} from './standIns';
import {eraseStorage} from './standIns/storage';

const phoneElement = document.getElementById('phone');
const phoneRoot = createRoot(phoneElement);

async function erasePreviewData() {
  // A mounted app could write again before the reload.
  phoneRoot.unmount();
  await eraseStorage();
  usePreviewStore.persist.clearStorage();
  location.reload();
}

async function loadRequestedSample() {
  const sampleId = getQueryParameter('sample');
  if (sampleId !== null) {
    usePreviewStore.setState({isDiskFull: false});
    await loadSample(sampleId, standIns);
    setQueryParameter('sample', null);
  }
}

async function startApp() {
  startFontScaling(phoneElement);
  await Promise.all([registerFonts(), loadRequestedSample()]);
  phoneRoot.render(<App services={standIns} />);
}

function showStartError(error) {
  reportError(error);
  phoneRoot.render(<p role="alert">The preview did not start: {error.message}</p>);
}

// Browser tests set up error states through these, also at widths that hide the controls.
window.previewServices = standIns;
window.previewStore = usePreviewStore;

createRoot(document.getElementById('tools')).render(
  <>
    <Controls onErase={erasePreviewData} />
    <SystemDialog />
  </>,
);
startApp().catch(showStartError);
