import {createPhone} from '../../test/native/createPhone';

describe('createServices', () => {
  it('should send API requests to apiUrl with headers that do not describe the phone', async () => {
    createPhone().startProcess();
    const adapter = jest.fn(async (config) => ({status: 204, headers: {}, config}));
    require('axios').default.defaults.adapter = adapter;
    const {api} = require('../services').createServices({apiUrl: 'https://api.example.com'});

    await api.sendFeedback({text: 'Hello', appVersion: '1.0.0', os: 'iOS'});

    const [request] = adapter.mock.lastCall;
    expect(request.baseURL).toBe('https://api.example.com');
    expect(request.headers.toJSON()).toMatchObject({'User-Agent': 'Milli', 'Accept-Language': '*'});
  });
});
