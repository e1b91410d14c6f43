// Metro gives @hookform/resolvers the CommonJS build of react-hook-form, so an ES import would bundle a second copy.
export const {
  useController,
  useForm,
  useFormState,
  useWatch,
} = require("react-hook-form");
