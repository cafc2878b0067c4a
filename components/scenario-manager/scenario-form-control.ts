import type { Control } from 'react-hook-form';

import type { CustomScenarioFields, CustomScenarioInput } from '@/lib/schemas/scenario';

export type ScenarioFormControl = Control<CustomScenarioInput, unknown, CustomScenarioFields>;
