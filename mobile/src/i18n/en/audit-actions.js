/** `label` names an action in the filter. `revision` is its sentence when it decided on changes. */
const action = (label, deed, revision) => ({
  label,
  sentence: `{{actor}} ${deed}.`,
  ...(revision && { sentence_revision: `{{actor}} ${revision}.` }),
});

export default {
  business: {
    register: action('Business registered', 'applied to join'),
    submit: action('Business resubmitted', 'submitted the application again'),
    edit: action('Business edited', 'edited the business’s details'),
    approve: action('Business approved', 'approved {{target}}', 'approved changes to {{target}}'),
    reject: action('Business rejected', 'rejected {{target}}', 'rejected changes to {{target}}'),
    'correct-location': action('Location corrected', 'corrected the location of {{target}}'),
  },
  user: {
    suspend: action('User suspended', 'suspended {{target}}'),
    reinstate: action('User reinstated', 'reinstated {{target}}'),
    'set-password': action('Password set', 'set a password'),
    'appoint-admin': action('Admin appointed', 'made {{target}} an admin'),
    'remove-admin': action('Admin removed', 'removed {{target}} from the admins'),
  },
  product: {
    create: action('Product created', 'created {{target}}'),
    edit: action('Product edited', 'edited {{target}}'),
    submit: action('Product submitted', 'submitted {{target}} for review'),
    revise: action('Product revised', 'proposed changes to {{target}}'),
    approve: action('Product approved', 'approved {{target}}', 'approved changes to {{target}}'),
    reject: action('Product rejected', 'rejected {{target}}', 'rejected changes to {{target}}'),
    'take-down': action('Product taken down', 'took down {{target}}'),
    withdraw: action('Product withdrawn', 'withdrew {{target}}'),
    'discard-revision': action('Changes discarded', 'discarded the changes to {{target}}'),
    delete: action('Draft deleted', 'deleted {{target}}'),
  },
  offer: {
    create: action('Offer added', 'added an offer on {{target}}'),
    edit: action('Offer edited', 'edited the offer on {{target}}'),
    'adjust-stock': action('Stock adjusted', 'changed the stock of {{target}} by {{delta}}'),
  },
  order: {
    place: action('Order placed', 'placed order {{target}}'),
    edit: action('Order edited', 'edited order {{target}}'),
    'request-edit': action('Edit requested', 'asked for an edit to order {{target}}'),
    accept: action('Order accepted', 'accepted order {{target}}'),
    reject: action('Order rejected', 'rejected order {{target}}'),
    cancel: action('Order cancelled', 'cancelled order {{target}}'),
    dispatch: action('Order dispatched', 'dispatched order {{target}}'),
    deliver: action('Order delivered', 'marked order {{target}} as delivered'),
    receive: action('Order received', 'marked order {{target}} as received'),
    'report-problem': action('Problem reported', 'reported a problem with order {{target}}'),
  },
  category: {
    create: action('Category added', 'added the category {{target}}'),
    rename: action('Category renamed', 'renamed the category {{oldName}} to {{target}}'),
    reorder: action('Category reordered', 'reordered the category {{target}}'),
    'move-products': action(
      'Products moved',
      'moved the products of {{target}} to {{destination}}',
    ),
    archive: action('Category archived', 'archived the category {{target}}'),
  },
  import: {
    apply: action(
      'Spreadsheet imported',
      'imported a spreadsheet: {{create}} added, {{update}} updated',
    ),
  },
  deletion: {
    request: action('Deletion requested', 'asked for their data to be deleted'),
    withdraw: action('Deletion withdrawn', 'withdrew their request for deletion'),
    complete: action('Deletion completed', 'completed a request for deletion'),
  },
};
