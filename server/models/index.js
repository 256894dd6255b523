import { defineAccountModels } from './accounts.js';
import { defineCourseModels } from './course.js';
import { defineFamilyModels } from './family.js';
import { definePracticeModels } from './practice.js';

/** Models name the columns. Constraints live in the migrations, where nothing can skip them. */
export function defineModels(sequelize) {
  defineAccountModels(sequelize);
  defineCourseModels(sequelize);
  defineFamilyModels(sequelize);
  definePracticeModels(sequelize);
  return sequelize.models;
}
