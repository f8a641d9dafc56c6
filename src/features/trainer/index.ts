export { createTrainerConfigStore, TrainerConfigContext } from './trainerConfigStore';
export type { TrainerConfigStore } from './trainerConfigStore';
