import {buildPad, getDate} from '../../../test/store/diaries';
import {createSeededServices, restartApp, startApp, startUntilReady} from '../../../test/store/storeHarness';

const TREATMENT = {name: 'Iron', startDate: getDate(1), endDate: null};

describe('saveTreatment', () => {
  it('should keep the stored treatments if the history has not loaded', async () => {
    const {app, startup} = await startUntilReady(
      await createSeededServices({entries: [buildPad(-60), buildPad(1)], treatments: [TREATMENT]}),
    );
    await app.actions.saveTreatment({...TREATMENT, name: 'Coil'});
    await startup;

    expect(app.getState().treatments).toMatchObject([{name: 'Iron'}, {name: 'Coil'}]);
  });
});

describe('deleteTreatment', () => {
  it('should delete that treatment only', async () => {
    const app = await startApp(await createSeededServices({treatments: [TREATMENT, {...TREATMENT, name: 'Coil'}]}));
    await app.actions.deleteTreatment(app.getState().treatments[0].id);

    expect((await restartApp(app)).getState().treatments).toMatchObject([{name: 'Coil'}]);
  });
});
