export { createTrainerConfigStore, TrainerConfigContext } from './trainerConfigStore';
export type { TrainerConfigStore } from './trainerConfigStore';
export { TrainerForm } from './TrainerForm';
export { TrainerScreen } from './TrainerScreen';
export { TrainerStatus } from './TrainerStatus';
