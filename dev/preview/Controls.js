import {SAMPLES} from '../samples';
import {pressReminder} from '../standIns/notifications';
import {usePreviewStore} from './previewStore';
import {setQueryParameter} from './queryParameters';

function reloadWithSample(sampleId) {
  setQueryParameter('sample', sampleId);
  location.reload();
}

function changeFontScale(event) {
  setQueryParameter('fontScale', event.target.value);
  usePreviewStore.setState({fontScale: event.target.valueAsNumber});
}

function StateSwitch({stateKey, label}) {
  const isChecked = usePreviewStore((state) => state[stateKey]);
  const toggleState = () => usePreviewStore.setState({[stateKey]: !isChecked});
  return (
    <label>
      <input type="checkbox" role="switch" checked={isChecked} onChange={toggleState} /> {label}
    </label>
  );
}

function ReminderList() {
  const reminders = usePreviewStore((state) => state.reminders);
  if (reminders.length === 0) {
    return <p>None</p>;
  }
  return reminders.map(({id, date, time, title, body}) => (
    <div key={id}>
      <button onClick={() => pressReminder(id)}>
        Press {date} {time}
      </button>
      <p>
        {title}: {body}
      </p>
    </div>
  ));
}

export function Controls({onErase}) {
  const fontScale = usePreviewStore((state) => state.fontScale);
  return (
    <aside id="controls" aria-labelledby="controls-title">
      <h2 id="controls-title">Preview controls</h2>
      <fieldset>
        <legend>Replace data with a sample</legend>
        {SAMPLES.map(({id, label}) => (
          <button key={id} onClick={() => reloadWithSample(id)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <StateSwitch stateKey="isNotificationPermissionGranted" label="Notification permission" />
        <StateSwitch stateKey="isConnected" label="Online" />
        <StateSwitch stateKey="isDiskFull" label="Disk full" />
        <label htmlFor="font-scale">Text size: {Math.round(fontScale * 100)}%</label>
        <input id="font-scale" type="range" min="0.8" max="2" step="0.1" value={fontScale} onChange={changeFontScale} />
      </fieldset>
      <fieldset>
        <legend>Scheduled reminders</legend>
        <ReminderList />
      </fieldset>
      <button onClick={onErase}>Erase preview data</button>
    </aside>
  );
}
