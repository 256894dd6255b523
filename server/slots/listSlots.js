/** The slots of a family, or of a list of them, oldest first, each with its `child` or null. */
export const listSlots = ({ database }, parentId, transaction) =>
  database.models.Slot.findAll({
    where: { parentId },
    include: { association: 'child', attributes: ['id', 'nickname'], required: false },
    order: ['serial'],
    transaction,
  });
