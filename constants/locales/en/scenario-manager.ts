export const scenarioManager = {};
