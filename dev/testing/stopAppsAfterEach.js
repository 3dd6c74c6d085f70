const { stopTestApps } = require('./testAppCleanups');

afterEach(stopTestApps);
